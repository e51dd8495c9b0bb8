<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/midnight" />
    <foreground android:drawable="@drawable/ic_launcher_flame" />
    <monochrome android:drawable="@drawable/ic_launcher_flame" />
</adaptive-icon>
