// SCAFFOLD(imports)
import express from 'express'

export function createYoutubeRouter () {
  return express.Router()
}
