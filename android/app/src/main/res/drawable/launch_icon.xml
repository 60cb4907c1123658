<!-- Android 12 draws this 288dp wide, which leaves the marigold at 96dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/marigold"
    android:inset="33.3%" />
