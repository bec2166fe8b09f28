// The app's `@/` alias, in the form that dependency-cruiser reads.
module.exports = { resolve: { alias: { "@": `${__dirname}/../../phone/app` } } }
