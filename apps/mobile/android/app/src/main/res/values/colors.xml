<resources>
    <color name="bootsplash_background">#09090b</color>
    <color name="accent">#8852e0</color>
</resources>
