<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the launch screen; Android 12 and later put the icon on it. -->
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/light_ground</item>
    </style>
</resources>
