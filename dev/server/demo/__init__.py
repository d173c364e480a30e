"""Invented customers with dates relative to today, published through the real import."""

from dev.server.demo.loader import load_demo_data

__all__ = ["load_demo_data"]
