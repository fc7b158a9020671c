<resources>
    <color name="ground">#F8F3E8</color>
    <color name="action">#1A4485</color>
    <color name="icon_ground">#F8F3E8</color>
</resources>
