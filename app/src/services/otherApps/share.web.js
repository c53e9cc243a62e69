import {copyText} from './clipboard';

/** Most desktop browsers have no share sheet, and get the link copied instead. */
export async function shareLink({title, url}) {
  if (!navigator.share) {
    await copyText(url);
    return {copied: true};
  }
  await navigator.share({title, url}).catch(error => {
    if (error.name !== 'AbortError') throw error;
  });
  return {copied: false};
}
