// Replaces the page's #live element whenever a chat changes, and leaves a half-typed answer alone.
new EventSource('/changes').addEventListener('message', async () => {
  const response = await fetch(location.href)
  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  const replacement = page.getElementById('live')
  if (replacement) document.getElementById('live').replaceWith(replacement)
})
