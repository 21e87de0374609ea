const changes = new EventSource('/changes')

// Replaces the page's #live element whenever a chat changes, and leaves a half-typed answer alone.
changes.addEventListener('message', async () => {
  const response = await fetch(location.href)
  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  const replacement = page.getElementById('live')
  if (replacement) document.getElementById('live').replaceWith(replacement)
})

// The browser reconnects by itself, and closes the stream only after a refusal, as when the session has ended.
changes.addEventListener('error', () => {
  if (changes.readyState !== EventSource.CLOSED) return
  const notice = Object.assign(document.createElement('p'), {
    className: 'error',
    role: 'alert',
    textContent: 'New messages no longer appear. Copy any unsent answer, then reload the page.',
  })
  document.getElementById('live').after(notice)
})
