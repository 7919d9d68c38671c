<resources>
    <string name="app_name">Honulog</string>
</resources>
