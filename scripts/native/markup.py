"""Prints a plist, or the elements of an XML file, as JSON.

Python's parsers are strict where those on npm accept broken files.
"""
import json
import plistlib
import sys
from xml.dom import minidom

kind, path = sys.argv[1:]
try:
    with open(path, "rb") as file:
        if kind == "plist":
            content = plistlib.load(file)
        else:
            content = [
                {"tag": element.tagName, **dict(element.attributes.items())}
                for element in minidom.parse(file).getElementsByTagName("*")
            ]
except Exception as error:
    sys.exit(str(error))
json.dump(content, sys.stdout)
