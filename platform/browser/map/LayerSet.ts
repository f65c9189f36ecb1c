import type * as L from 'leaflet';

export type Layer = L.Path | L.ImageOverlay;

/** Keeps a layer on the map for each item of one kind, and touches only those whose item is a new object. */
export class LayerSet<T extends { id: string }> {
  private readonly drawn = new Map<string, { item: T; layer: Layer }>();

  constructor(
    private readonly map: L.Map,
    private readonly draw: (item: T) => Layer,
    /** Changes a layer in place, which is much quicker than drawing it again. False if it cannot. */
    private readonly restyle?: (layer: Layer, before: T, item: T) => boolean,
  ) {}

  /** Restyles or removes the layers that no longer match. */
  prune(items: T[]) {
    const wanted = new Map(items.map((item) => [item.id, item]));
    this.drawn.forEach((drawn, id) => {
      const item = wanted.get(id);
      if (item && (item === drawn.item || this.restyle?.(drawn.layer, drawn.item, item))) drawn.item = item;
      else if (this.drawn.delete(id)) drawn.layer.remove();
    });
  }

  /** Draws the items that have no layer, each just above the item before it. */
  fill(items: T[]) {
    let below: Layer | undefined;
    for (const item of items) {
      let layer = this.drawn.get(item.id)?.layer;
      if (!layer) {
        layer = this.draw(item).addTo(this.map);
        this.drawn.set(item.id, { item, layer });
        const element = layer.getElement();
        if (!below) layer.bringToBack();
        else if (element && element.previousSibling !== below.getElement()) below.getElement()?.after(element);
      }
      below = layer;
    }
  }
}
