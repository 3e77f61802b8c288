import { EventEmitter } from "node:events";

/** Stands in for maplibre-gl, which needs WebGL. It refuses what the real one refuses. */
export class Map extends EventEmitter {
  static latest: Map;
  sources = {};
  layers;
  camera;
  touchZoomRotate = { disableRotation() {} };
  keyboard = { disableRotation() {} };

  constructor(public options) {
    super();
    this.sources = { ...options.style.sources };
    this.layers = [...options.style.layers];
    this.camera = { center: options.center, zoom: options.zoom };
    Map.latest = this;
  }

  addSource(id, source) {
    if (this.sources[id]) throw new Error(`Source "${id}" already exists.`);
    this.sources[id] = { ...source };
  }
  getSource = (id) => ({
    updateImage: ({ url, coordinates }) => Object.assign(this.sources[id], { url, coordinates }),
    setData: (data) => Object.assign(this.sources[id], { data }),
  });
  removeSource(id) {
    if (this.layers.some(({ source }) => source === id))
      throw new Error(`Source "${id}" is in use.`);
    delete this.sources[id];
  }
  indexOf(id) {
    const index = this.layers.findIndex((layer) => layer.id === id);
    if (index < 0) throw new Error(`Layer "${id}" does not exist.`);
    return index;
  }
  addLayer = (layer, beforeId) =>
    this.layers.splice(this.indexOf(beforeId), 0, { ...layer, paint: { ...layer.paint } });
  removeLayer = (id) => this.layers.splice(this.indexOf(id), 1);
  setPaintProperty = (id, name, value) => (this.layers[this.indexOf(id)].paint[name] = value);
  easeTo = ({ center, zoom }) => (this.camera = { center, zoom });
  getCenter = () => ({ lng: this.camera.center[0], lat: this.camera.center[1] });
  getZoom = () => this.camera.zoom;
  getCanvas = () => ({ setAttribute() {} });
  remove = () => this.emit("remove");
}
