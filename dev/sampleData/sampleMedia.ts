export const SAMPLE_PHOTOS = {
  bathroomAfterDetail: require("../assets/bathroom-after-detail.jpg") as number,
  bathroomAfter: require("../assets/bathroom-after.jpg") as number,
  bathroomBefore: require("../assets/bathroom-before.jpg") as number,
  breakerPanelDetail: require("../assets/breaker-panel-detail.jpg") as number,
  breakerPanel: require("../assets/breaker-panel.jpg") as number,
  brickWallDetail: require("../assets/brick-wall-detail.jpg") as number,
  brickWall: require("../assets/brick-wall.jpg") as number,
  deckAfterDetail: require("../assets/deck-after-detail.jpg") as number,
  deckAfter: require("../assets/deck-after.jpg") as number,
  deckBefore: require("../assets/deck-before.jpg") as number,
  kitchenAfter: require("../assets/kitchen-after.jpg") as number,
  kitchenBeforeDetail: require("../assets/kitchen-before-detail.jpg") as number,
  kitchenBefore: require("../assets/kitchen-before.jpg") as number,
  outletRoughIn: require("../assets/outlet-rough-in.jpg") as number,
  pipeManifoldDetail: require("../assets/pipe-manifold-detail.jpg") as number,
  pipeManifold: require("../assets/pipe-manifold.jpg") as number,
  roofFramingDetail: require("../assets/roof-framing-detail.jpg") as number,
  roofFraming: require("../assets/roof-framing.jpg") as number,
};

export const SAMPLE_VIDEO = require("../assets/pipe-manifold.mp4") as number;
