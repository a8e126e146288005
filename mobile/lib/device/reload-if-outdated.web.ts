const scriptsOf = (page: Document) =>
  [...page.querySelectorAll('script[defer][src^="/_expo/"]')]
    .map((script) => script.getAttribute('src'))
    .join();

/** An upgraded server no longer has the chunks of a page that was opened before the upgrade. */
export async function reloadIfOutdated() {
  const html = await fetch('/', { cache: 'no-cache' })
    .then((reply) => reply.text())
    .catch(() => '');
  const current = scriptsOf(new DOMParser().parseFromString(html, 'text/html'));
  if (current && current !== scriptsOf(document)) location.reload();
}
