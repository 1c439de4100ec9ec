{{define "sidebar"}}
<aside class="sidebar no-print">
  <div class="brand">
    {{template "logo"}}
    <div><strong>{{t "layout.product"}}</strong><span>{{.MunicipalityName .Sidebar.Municipality}}</span></div>
    <button class="button menu-button" popovertarget="menu">{{icon "menu"}}{{t "layout.menu"}}</button>
  </div>
  <div id="menu" class="menu" popover>
    {{if .Can "admin"}}
    <form method="post" action="/console/municipality" class="segments" role="group" aria-label="{{t "layout.chooseMunicipality"}}">
      {{range .Sidebar.Municipalities}}
      <button name="municipality" value="{{.Value}}" aria-pressed="{{eq .Value $.Sidebar.Municipality}}">{{.Label}}</button>
      {{end}}
    </form>
    {{end}}
    <nav aria-label="{{t "layout.menu"}}">
      {{range .Sidebar.Items}}
      <a href="{{.Path}}"{{if .IsCurrent}} aria-current="page"{{end}}>
        {{icon .Icon}}{{t .LabelID}}{{with .BadgeCount}} <span class="badge warning">{{number .}}</span>{{end}}
      </a>
      {{end}}
    </nav>
    <div class="sidebar-footer">
      <a class="member" href="/console/account" title="{{t "layout.account"}}">
        {{icon "circle-user"}}
        <span><strong>{{.Member.Name}}</strong><small>{{t (print "role." .Member.Role)}}</small></span>
      </a>
      <div class="row spread">
        {{template "languageSwitch" .}}
        <form method="post" action="/console/sign-out">
          <button class="button quiet small">{{icon "log-out"}}{{t "layout.signOut"}}</button>
        </form>
      </div>
    </div>
  </div>
</aside>
{{end}}

{{define "logo"}}{{range staticURLs "logo.svg"}}<img src="{{.}}" alt="" width="44" height="44">{{end}}{{end}}

{{define "languageSwitch"}}
<form method="post" action="/console/language">
  <input type="hidden" name="next" value="{{.URL.RequestURI}}">
  {{if eq language "ja"}}
  <button class="button quiet small" name="language" value="en" lang="en">{{icon "languages"}}English</button>
  {{else}}
  <button class="button quiet small" name="language" value="ja" lang="ja">{{icon "languages"}}日本語</button>
  {{end}}
</form>
{{end}}
