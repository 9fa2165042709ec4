// SCAFFOLD(account)
export default {}
