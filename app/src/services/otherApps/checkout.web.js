export const returnUrlFor = path => `/app/${path}`;

/** Leaves in this tab, since pop-ups get blocked. The token comes back in the page's address. */
export async function openCheckout(checkoutUrl) {
  window.location.assign(checkoutUrl);
  return null;
}
