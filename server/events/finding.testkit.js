/** The items of every page of a list, joined. */
export async function allPages(person, query, path = '/events') {
  const parameters = new URLSearchParams(query);
  const {items, nextCursor} = await person.get(`${path}?${parameters}`);
  parameters.set('cursor', nextCursor);
  return nextCursor
    ? [...items, ...(await allPages(person, parameters, path))]
    : items;
}
