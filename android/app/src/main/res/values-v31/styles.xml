<resources>
    <style name="AppTheme" parent="@style/BaseTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
        <item name="android:windowSplashScreenBackground">@color/surface</item>
    </style>
</resources>
