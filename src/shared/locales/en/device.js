// SCAFFOLD(phone)
export default {}
