<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_wash" />
    <foreground>
        <inset android:drawable="@drawable/marigold" android:inset="23%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="26%" />
    </monochrome>
</adaptive-icon>
