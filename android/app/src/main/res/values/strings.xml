<resources>
    <string name="app_name">Sanpoint</string>
</resources>
