<resources>
    <color name="accent">#3fb9f2</color>
    <color name="window_background">#090909</color>
</resources>
