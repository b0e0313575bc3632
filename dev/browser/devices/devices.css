.device-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  user-select: none;
}

.signature-pad {
  background: white;
  cursor: crosshair;
  touch-action: none;
  fill: none;
  stroke: black;
  stroke-linecap: round;
}

.route-map {
  background: url('./streets.svg') center / cover;

  polyline {
    fill: none;
    stroke-width: 4;
    stroke-linejoin: round;
  }

  g {
    cursor: pointer;
  }

  circle {
    fill: white;
    stroke-width: 4;
  }

  text {
    fill: black;
    font: 700 13px Roboto;
    text-anchor: middle;
    dominant-baseline: central;
  }
}
