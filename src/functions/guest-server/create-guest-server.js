// SCAFFOLD(guest)
import express from 'express'

export function createGuestServer ({ context, guestPage }) {
  return express()
}
