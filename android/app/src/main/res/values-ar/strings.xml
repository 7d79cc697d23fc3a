<resources>
    <string name="app_name">ليلك</string>
</resources>
