<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/midnight</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="s">@color/midnight</item>
        <item name="colorAccent">@color/emerald</item>
    </style>

</resources>
