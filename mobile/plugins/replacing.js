/** Prebuild may run over its own output, so an element replaces any of the same name. */
exports.replacing = (elements = [], element) => {
  const name = element.$['android:name'];
  return [...elements.filter((other) => other.$['android:name'] !== name), element];
};
