<resources>
    <string name="app_name">Uferbuch</string>
</resources>
