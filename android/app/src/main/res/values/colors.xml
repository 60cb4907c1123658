<resources>
    <color name="brand_text">#A65600</color>
    <color name="brand_wash">#FFF5ED</color>
    <color name="surface">#FFFFFF</color>
</resources>
