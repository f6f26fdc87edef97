<resources>
    <color name="page">#f6f6f9</color>
    <color name="accent">#8852e0</color>
</resources>
