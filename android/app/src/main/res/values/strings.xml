<resources>
    <string name="app_name">Screen Annotation</string>
</resources>
