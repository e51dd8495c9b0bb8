<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
        android:pathData="M12,2c0.6,3.1 2.3,4.8 4,6.6c1.6,1.7 3,3.6 3,6.4a7,7 0,0 1,-14 0c0,-2 0.8,-3.7 2,-5c0.3,1.3 0.9,2.1 1.8,2.6C8.5,8.5 9.6,4.7 12,2zM12,12.8c-1.6,1.6 -2.8,2.8 -2.8,4.4a2.8,2.8 0,0 0,5.6 0c0,-1.6 -1.2,-2.8 -2.8,-4.4z" />
</vector>
