"""Conversations as the app lists them: a join of the chat and exchanges domains."""
