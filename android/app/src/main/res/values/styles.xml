<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/brand</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
    </style>

    <!-- Shown until MainActivity.onCreate applies AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
