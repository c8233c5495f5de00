/** The attributes of one SVG path. Shapes of one color share a layer to keep the native node count low. */
export type Layer = {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
};

export type Scene = { width: number; height: number; layers: Layer[] };

export function fillPath(d: string, color: string, opacity?: number): Layer {
  return { d, fill: color, opacity };
}

export function strokePath(d: string, color: string, strokeWidth: number, opacity?: number): Layer {
  return { d, fill: "none", stroke: color, strokeWidth, opacity };
}

export function outlinePath(d: string, fill: string, stroke: string, strokeWidth: number): Layer {
  return { d, fill, stroke, strokeWidth };
}

/** Applies the SVG `transform` after any transform that a layer already has. */
export function transformLayers(transform: string, layers: Layer[]): Layer[] {
  return layers.map((layer) => ({
    ...layer,
    transform: layer.transform ? `${transform} ${layer.transform}` : transform,
  }));
}
