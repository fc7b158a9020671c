<resources>
    <color name="ground">#13171F</color>
    <color name="action">#9FC0F7</color>
</resources>
