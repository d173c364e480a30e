"""The development stack: the production server, demo data and stand-ins for Expo and SMTP."""
