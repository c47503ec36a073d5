"""A WebKit window for WebKitWebDriver that keeps its data in a folder. MiniBrowser keeps none."""
import socket
import sys

import gi

gi.require_version("WebKit2", "4.1")
from gi.repository import WebKit2, GLib, Gtk

folder, port = sys.argv[1:]
data = WebKit2.WebsiteDataManager(base_data_directory=folder, base_cache_directory=folder)
context = WebKit2.WebContext(website_data_manager=data)
context.set_automation_allowed(True)

view = WebKit2.WebView(web_context=context, is_controlled_by_automation=True)
window = Gtk.Window(default_width=390, default_height=844)
window.add(view)
window.show_all()
view.load_uri("about:blank")


def on_automation(_context, session):
    session.set_application_info(WebKit2.ApplicationInfo())
    session.connect("create-web-view", lambda _session: view)


def on_script(listener, _condition):
    """WebKit ends the WebDriver session with its network process. Scripts then come in here."""
    connection, _ = listener.accept()

    def answer(_view, result):
        with connection:
            connection.sendall((view.evaluate_javascript_finish(result).to_json(0) or "null").encode())

    view.evaluate_javascript(connection.makefile().read(), -1, None, None, None, answer)
    return True


scripts = socket.create_server(("127.0.0.1", int(port)))
GLib.io_add_watch(scripts, GLib.PRIORITY_DEFAULT, GLib.IO_IN, on_script)
context.connect("automation-started", on_automation)
Gtk.main()
