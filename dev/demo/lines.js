/** A request line for each `[phrase, qty, remark?]`, on the catalogue item that a search for the phrase finds first. */
export async function catalogueLines(account, requestedItems) {
  const lines = [];
  for (const [phrase, qty, remark] of requestedItems) {
    const [item] = (await account.get(`/catalogue?${new URLSearchParams({ q: phrase, pageSize: 1 })}`)).items;
    if (!item) throw new Error(`The catalogue has nothing for “${phrase}”.`);
    lines.push({ itemCode: item.code, qty, remark });
  }
  return lines;
}
