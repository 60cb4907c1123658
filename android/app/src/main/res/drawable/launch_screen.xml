<!-- The same picture as the app's first frame, in src/navigation/Launch.js. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@drawable/marigold"
        android:gravity="center" />
</layer-list>
