<resources>
    <color name="page">#09090b</color>
</resources>
