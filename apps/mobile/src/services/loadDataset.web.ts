/**
 * The page names its dataset, by a hash of the content, in the link that preloads it. It is one
 * file for the whole country, so that no request tells where the user looks.
 */
export async function loadDataset(): Promise<unknown> {
  const link = document.getElementById('dataset') as HTMLLinkElement;
  const response = await fetch(link.href);
  if (!response.ok) throw new Error(`The dataset could not be loaded (HTTP ${response.status}).`);
  return response.json();
}
