import { copyText } from './clipboard';

export async function shareText(text) {
  if (!navigator.share) return (await copyText(text)) ? 'copied' : 'dismissed';
  return navigator.share({ text }).then(
    () => 'shared',
    () => 'dismissed',
  );
}

export async function shareFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
