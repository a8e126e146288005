for (const button of document.querySelectorAll('button')) {
  button.addEventListener('click', () => {
    const pane = button.value;
    const frame = document.querySelector(`iframe[name="${pane}"]`);
    // The old frame goes first, so that its app cannot write anything back.
    frame.replaceWith(frame.cloneNode());
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`${pane}.`)) localStorage.removeItem(key);
    }
  });
}
