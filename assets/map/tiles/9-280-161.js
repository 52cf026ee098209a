registerTile("9-280-161",{"sea":"M8320-128l0 8448-8448 0 0-8448z","countryBorder":"M7671 8320l649-181"});
