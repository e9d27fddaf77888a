import { Asset } from "expo-asset";

export function getAssetUrl(assetModule: number): string {
  return Asset.fromModule(assetModule).uri;
}

export async function fetchAssetBytes(assetModule: number): Promise<Uint8Array> {
  const url = getAssetUrl(assetModule);
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
