<resources>
    <color name="ground">#111416</color>
    <bool name="light_ground">false</bool>
</resources>
