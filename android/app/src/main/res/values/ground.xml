<resources>
    <color name="ground">#F2F4F5</color>
    <bool name="light_ground">true</bool>
</resources>
