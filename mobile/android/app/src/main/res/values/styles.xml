<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand_blue</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible until React draws the first screen. -->
        <item name="android:windowBackground">@drawable/splash_screen</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
