<resources>
    <string name="app_name">Swathmap</string>
</resources>
