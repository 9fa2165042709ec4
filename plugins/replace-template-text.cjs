/** Edits a generated file, and throws when a new Expo template no longer has the text, so no edit is lost silently. */
exports.replaceTemplateText = ({ mod, pattern, replacement }) => {
  const { contents, path } = mod.modResults
  if (!pattern.test(contents)) throw new Error(`path=${path} does not match pattern=${pattern}`)
  mod.modResults.contents = contents.replace(pattern, replacement)
  return mod
}
