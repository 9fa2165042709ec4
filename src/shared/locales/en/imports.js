// SCAFFOLD(imports)
export default {}
