<resources>
    <string name="app_name">Stezhka</string>
</resources>
