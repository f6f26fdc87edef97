<resources>
    <string name="app_name">Shelfhop</string>
</resources>
