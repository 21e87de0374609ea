export interface ResourceDescription {
  /** A raw value of `PHAssetResourceType`. */
  type: number
  name: string
}

/** photo, video, audio, alternatePhoto (RAW) and pairedVideo. */
const ORIGINAL_TYPES = [1, 2, 3, 4, 9]
/** fullSizePhoto, fullSizeVideo and fullSizePairedVideo: the result of the user's edits. */
const RENDERED_TYPES = [5, 6, 10]

/** Every rendered resource is called FullSizeRender, so it takes the name of its asset. */
function getRenderedName(assetName: string, resourceName: string): string {
  return `${assetName.replace(/\.[^.]*$/, '')} (edited)${/\.[^.]*$/.exec(resourceName)?.[0] ?? ''}`
}

/** Chooses the resources to back up. Any resource that is not an original makes the asset partial. */
export function selectResources(
  assetName: string,
  resources: ResourceDescription[],
): { selected: ResourceDescription[]; isPartial: boolean } {
  const originals = ORIGINAL_TYPES.flatMap(
    (type) => resources.find((resource) => resource.type === type) ?? [],
  )
  const renderings = resources
    .filter(({ type }) => RENDERED_TYPES.includes(type))
    .map(({ type, name }) => ({ type, name: getRenderedName(assetName, name) }))
  return {
    selected: [...originals, ...renderings],
    isPartial: originals.length !== resources.length,
  }
}
