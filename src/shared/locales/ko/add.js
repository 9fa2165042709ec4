// SCAFFOLD(providers)
export default {}
