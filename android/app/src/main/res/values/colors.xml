<resources>
    <color name="brand">#0b6fa4</color>
    <color name="accent">#0b6fa4</color>
    <color name="window_background">#ffffff</color>
</resources>
