import {insertInOrder, removeInOrder} from './order.js';

/** Listings in order, in all and by business. */
export function createShelf() {
  const all = [];
  const byId = new Map();
  const byBusiness = new Map();

  function add(listing) {
    if (!byBusiness.has(listing.businessId)) {
      byBusiness.set(listing.businessId, []);
    }
    byId.set(listing.id, listing);
    insertInOrder(all, listing);
    insertInOrder(byBusiness.get(listing.businessId), listing);
  }

  function remove(listing) {
    byId.delete(listing.id);
    removeInOrder(all, listing);
    removeInOrder(byBusiness.get(listing.businessId), listing);
  }

  return {
    all,
    get: id => byId.get(id),
    ofBusiness: id => byBusiness.get(id) ?? [],
    /** Those of `ids` that are not among `listings` are no longer listed. */
    replace(ids, listings) {
      ids.filter(id => byId.has(id)).forEach(id => remove(byId.get(id)));
      listings.forEach(add);
    },
  };
}
